import createQrCode from 'qrcode-generator';
import { useMemo } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

const AUTOMATIC_VERSION = 0;
// Scanners need this many light modules around the symbol.
const QUIET_ZONE_MODULES = 4;

export function QrCode({ url, label, size }: { url: string; label: string; size: number }) {
  const xml = useMemo(() => {
    const qrCode = createQrCode(AUTOMATIC_VERSION, 'M');
    qrCode.addData(url);
    qrCode.make();
    return qrCode.createSvgTag({ cellSize: 1, margin: QUIET_ZONE_MODULES, scalable: true });
  }, [url]);

  return (
    <View accessible role="img" aria-label={label}>
      <SvgXml xml={xml} width={size} height={size} />
    </View>
  );
}
