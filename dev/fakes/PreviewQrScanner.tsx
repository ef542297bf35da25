import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { layoutStyles } from '@/components/ui/layoutStyles';
import type { QrScannerProps } from '@/platform/Services';

import { readPreviewSettings } from './previewSettings';

/** Shows the fake gateway's label. Pressing it scans it; pressing beside it scans another code. */
export function PreviewQrScanner({ onScan }: QrScannerProps) {
  const [labelPayload, setLabelPayload] = useState<string | null>(null);
  useEffect(() => {
    void fetch(`http://${readPreviewSettings().labelHost}/control/label`)
      .then((response) => response.text())
      .then(setLabelPayload);
  }, []);

  return (
    <View style={[StyleSheet.absoluteFill, layoutStyles.centered]}>
      <Pressable
        role="button"
        aria-label="Scan another code"
        onPress={() => onScan('https://example.com/menu')}
        style={StyleSheet.absoluteFill}
      />
      {labelPayload !== null && (
        <Pressable
          role="button"
          aria-label="Scan the gateway label"
          onPress={() => onScan(labelPayload)}
        >
          <QRCode value={labelPayload} size={150} quietZone={12} />
        </Pressable>
      )}
    </View>
  );
}
