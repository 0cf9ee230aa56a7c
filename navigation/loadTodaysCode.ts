import { BottomTabView } from "@react-navigation/bottom-tabs";
import { SafeAreaProviderCompat } from "@react-navigation/elements";
import { NavigationContainer, useNavigationBuilder } from "@react-navigation/native";
import { NativeStackView } from "@react-navigation/native-stack";
import { Animated, KeyboardAvoidingView, Pressable, ScrollView, Text, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Svg } from "react-native-svg";

import { TodayIcon } from "@/components/ui/icons";
import { useDeviceCalendar } from "@/hooks/useDeviceCalendar";
import { whenIdle } from "@/utils/whenIdle";

import { AppNavigator } from "./AppNavigator";
import { useLaterScreens } from "./useLaterScreens";

/** The slowest modules on the way to Today. A module runs when one of its exports is first read. */
const MODULES = [
  () => View,
  () => Text,
  () => Pressable,
  () => ScrollView,
  () => KeyboardAvoidingView,
  () => Animated,
  () => SafeAreaProvider,
  () => Svg,
  () => NavigationContainer,
  () => useNavigationBuilder,
  () => SafeAreaProviderCompat,
  () => NativeStackView,
  () => BottomTabView,
  () => AppNavigator,
  () => TodayIcon,
  () => useDeviceCalendar,
  () => useLaterScreens,
];

/** Uses the wait while SQLite opens on its own thread. One at a time, so that its answers get in. */
export const loadTodaysCode = () => MODULES.forEach((load) => whenIdle(load));
