import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { Camera, QrScannerProps } from './Services';

function QrScanner({ onScan }: QrScannerProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      // On Android `data` is ML Kit's display text and `raw` is the exact payload.
      onBarcodeScanned={({ raw, data }) => onScan(raw ?? data)}
    />
  );
}

export const camera: Camera = {
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  QrScanner,
};
