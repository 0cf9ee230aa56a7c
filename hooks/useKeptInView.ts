import { useRef } from "react";
import { TextInput, type ScrollView, type ScrollViewProps, type View } from "react-native";

const MARGIN = 16;
/** Room above a fault for the field that it is about. */
const FIELD_HEIGHT = 96;

/**
 * Keeps the focused input in a scroll view that the keyboard shrinks, and scrolls to a fault.
 * React Native's own adjustment lifts an input only to the keyboard's edge, where the footer lies.
 */
export const useKeptInView = () => {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null!);
  const frame = useRef({ top: 0, height: 0 });

  const scrollTo = (y: number) => scroller.current?.scrollTo({ y, animated: false });

  const locate = (view: Pick<View, "measureLayout">, found: (top: number, below: number) => void) =>
    view.measureLayout(
      content.current,
      (_x, top, _width, height) =>
        found(top, top + height + MARGIN - frame.current.top - frame.current.height),
      // The view is on another page, or in a dialog.
      () => undefined,
    );

  const revealInput = (evenIfOutOfSight: boolean) => {
    const input = TextInput.State.currentlyFocusedInput();
    if (!input) return;
    locate(input, (top, below) => {
      const isInSight = top <= frame.current.top + frame.current.height;
      if (below > 0 && (isInSight || evenIfOutOfSight)) scrollTo(frame.current.top + below);
    });
  };

  const reveal = (view: View) =>
    locate(view, (top, below) => {
      // Before its first layout, the page cannot tell what is out of sight.
      if (frame.current.height === 0) return;
      if (below > 0) scrollTo(frame.current.top + below);
      else if (top < frame.current.top) scrollTo(Math.max(0, top - FIELD_HEIGHT));
    });

  const scrollProps: ScrollViewProps = {
    innerViewRef: content,
    // Otherwise iOS cuts the offset to the frame as it was before the keyboard came.
    scrollToOverflowEnabled: true,
    onScroll: ({ nativeEvent }) => (frame.current.top = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => {
      const hasShrunk = nativeEvent.layout.height < frame.current.height;
      frame.current.height = nativeEvent.layout.height;
      revealInput(hasShrunk);
    },
    // The notes grow as they are typed.
    onContentSizeChange: () => revealInput(false),
  };

  return { scroller, scrollProps, reveal };
};
