import { WithSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import engineFile from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

const ENGINE = { locateFile: () => Asset.fromModule(engineFile).uri };

/** Skia's code may run only once its WebAssembly is loaded. */
export function LazyChart(props) {
  return (
    <WithSkiaWeb opts={ENGINE} getComponent={() => import('./TrendChart')} componentProps={props} />
  );
}
