import { useRef, type RefAttributes } from "react";
import { TextInput, type ScrollView, type ScrollViewProps, type View } from "react-native";

const MARGIN = 16;

/**
 * Props for a scroll view that the keyboard shrinks. React Native's own adjustment lifts the input
 * only to the keyboard's edge, which is where the page's footer then lies.
 */
export const useInputKeptInView = (): ScrollViewProps & RefAttributes<ScrollView> => {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null!);
  const frame = useRef({ top: 0, height: 0 });

  const reveal = (evenIfOutOfSight: boolean) =>
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_x, top, _width, height) => {
        const bottomEdge = frame.current.top + frame.current.height;
        const hidden = top + height + MARGIN - bottomEdge;
        if (hidden <= 0 || (top > bottomEdge && !evenIfOutOfSight)) return;
        scroller.current?.scrollTo({ y: frame.current.top + hidden, animated: false });
      },
      // The input is on another page, or in a dialog.
      () => undefined,
    );

  return {
    ref: scroller,
    innerViewRef: content,
    // Otherwise iOS cuts the offset to the frame as it was before the keyboard came.
    scrollToOverflowEnabled: true,
    onScroll: ({ nativeEvent }) => (frame.current.top = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => {
      const hasShrunk = nativeEvent.layout.height < frame.current.height;
      frame.current.height = nativeEvent.layout.height;
      reveal(hasShrunk);
    },
    // The notes grow as they are typed.
    onContentSizeChange: () => reveal(false),
  };
};
