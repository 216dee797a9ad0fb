import { type ReactElement, useImperativeHandle, useMemo, useRef } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { WebView } from 'react-native-webview';

import type { WebViewHostProps } from '@/services/WebViewHost';

// The library opens a URL outside this list in the browser. With "*" it asks `isPageUrl` instead.
const ORIGIN_ALLOWLIST = ['*'];

/** The rate of a native iOS scroll view. Android rejects the equivalent string, "normal". */
const DECELERATION_RATE = 0.998;

function isPageUrl({ url }: { url: string }): boolean {
  return url === 'about:blank';
}

export function NativeWebViewHost({
  ref,
  html,
  accessibilityLabel,
  backgroundColor,
  onMessage,
  onScroll,
  onProcessTerminated,
}: WebViewHostProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const keyboardInputRef = useRef<TextInput>(null);
  const source = useMemo(() => ({ html }), [html]);

  useImperativeHandle(
    ref,
    () => ({
      // WebView.postMessage dispatches on `document` on Android, where `window` does not see it.
      postMessage(message) {
        webViewRef.current?.injectJavaScript(
          `window.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data: message })}));`,
        );
      },
      requestFocus() {
        // Android opens the keyboard only for a native input, which then passes the focus on.
        if (Platform.OS === 'android') keyboardInputRef.current?.focus();
        else webViewRef.current?.requestFocus();
      },
    }),
    [],
  );

  return (
    <View style={styles.container}>
      {Platform.OS === 'android' && (
        <TextInput
          ref={keyboardInputRef}
          accessibilityLabel={accessibilityLabel}
          importantForAccessibility="no-hide-descendants"
          style={styles.keyboardInput}
          onFocus={() => webViewRef.current?.requestFocus()}
        />
      )}
      <WebView
        ref={webViewRef}
        source={source}
        accessibilityLabel={accessibilityLabel}
        style={{ backgroundColor }}
        originWhitelist={ORIGIN_ALLOWLIST}
        onShouldStartLoadWithRequest={isPageUrl}
        setSupportMultipleWindows={false}
        allowsLinkPreview={false}
        dataDetectorTypes={['none']}
        hideKeyboardAccessoryView
        // An iPad would otherwise lay the page out as a desktop site and resize its text.
        contentMode="mobile"
        // The library would restore the status bar style of its mount whenever a window appears.
        autoManageStatusBarEnabled={false}
        keyboardDisplayRequiresUserAction={false}
        automaticallyAdjustContentInsets={false}
        decelerationRate={DECELERATION_RATE}
        // The page applies the system font scale itself.
        textZoom={100}
        onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
        onScroll={({ nativeEvent }) => onScroll?.(nativeEvent.contentOffset.y)}
        onContentProcessDidTerminate={onProcessTerminated}
        onRenderProcessGone={onProcessTerminated}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  keyboardInput: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
