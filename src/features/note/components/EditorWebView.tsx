import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { useHeaderScrollHandler } from '@/ui/CompactHeader';
import { useTheme } from '@/ui/ThemeContext';

import type { EditorPage } from '../hooks/useEditorPage';

/** The import is dynamic, so that launch does not evaluate this large string. */
async function loadEditorHtml(): Promise<string> {
  return (await import('@/generated/editorPage')).EDITOR_PAGE_HTML;
}

export function EditorWebView({
  page,
  isHidden,
}: {
  page: EditorPage;
  isHidden: boolean;
}): ReactElement {
  const { WebViewHost } = useServices();
  const { palette } = useTheme();
  const handleScroll = useHeaderScrollHandler();
  const { data: html } = useQuery({
    queryKey: ['editorHtml'],
    queryFn: loadEditorHtml,
    throwOnError: true,
  });

  return (
    <View collapsable={false} aria-hidden={isHidden} style={styles.container}>
      {html !== undefined && (
        <WebViewHost
          key={page.mountKey}
          html={html}
          accessibilityLabel="Note editor"
          backgroundColor={palette.surface}
          onScroll={handleScroll}
          {...page.hostProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
