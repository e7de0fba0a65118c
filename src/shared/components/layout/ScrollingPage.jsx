import { ScrollView, StyleSheet } from 'react-native';
import { panels } from '@/shared/theme';

/** A screen's scrolling content, with the page's margins and gaps. It is focusable, so that arrow keys scroll it. */
export function ScrollingPage({ contentContainerStyle, ...rest }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...panels.page, flexGrow: 1 },
});
