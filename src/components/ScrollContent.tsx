import {
  createContext,
  useCallback,
  useContext,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme/theme';

const ScrollIntoViewContext = createContext<(view: View) => void>(() => undefined);

/**
 * Returns a function that scrolls the enclosing `ScrollContent` until the view of `ref` is visible.
 * Its identity changes with the viewport's height, so an effect runs again when the keyboard opens.
 */
export function useScrollIntoView(ref: RefObject<View | null>): () => void {
  const scrollIntoView = useContext(ScrollIntoViewContext);
  return useCallback(() => {
    if (ref.current) scrollIntoView(ref.current);
  }, [ref, scrollIntoView]);
}

interface ScrollContentProps extends PropsWithChildren {
  /** A form has wider padding and gaps. */
  isForm?: boolean;
  /** Scrolls above `children`, without padding. */
  header?: ReactNode;
}

/** A screen's scrolling content. */
export function ScrollContent({ isForm, header, children }: ScrollContentProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);

  // Neither platform scrolls to a focused input's label or error text.
  const scrollIntoView = useCallback(
    (view: View) => {
      if (!contentRef.current || viewportHeight === 0) return;
      view.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const minOffset = top + height + SPACING.sm - viewportHeight;
        const maxOffset = Math.max(0, top - SPACING.sm);
        const y = Math.min(Math.max(scrollOffset.current, minOffset), maxOffset);
        if (y !== scrollOffset.current) scrollViewRef.current?.scrollTo({ y });
      });
    },
    [viewportHeight],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      bounces={header === undefined}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      contentContainerStyle={styles.grow}
    >
      <View ref={contentRef} collapsable={false} style={styles.grow}>
        {header}
        <View style={[styles.grow, isForm ? styles.form : styles.content]}>
          <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  content: { padding: SPACING.md, gap: SPACING.md },
  form: { padding: SPACING.lg, gap: SPACING.lg },
});
