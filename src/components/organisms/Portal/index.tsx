import type { Dispatch, ReactNode, SetStateAction } from 'react';

import { useNavigation } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

/** The content of each mounted `Portal` by its id, from the lowest to the topmost. */
type Layers = Map<string, ReactNode>;

const PortalContext = createContext<Dispatch<SetStateAction<Layers>>>(() => {
  throw new Error('PortalContext has no provider, expected a PortalHost above');
});

/** The iOS back swipe is native, so a view that covers the screen does not block it. */
function useDisableBackSwipe(isDisabled: boolean): void {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    if (!isDisabled) {
      return undefined;
    }
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [isDisabled, navigation]);
}

/**
 * Draws portals above the screen in `children`. React Native's `Modal` would cover the banners,
 * and on iOS it stays on screen if it is unmounted while it presents a share sheet or a picker.
 */
export function PortalHost({ children }: { children: ReactNode }) {
  const [layers, setLayers] = useState<Layers>(new Map());
  const hasLayers = layers.size > 0;
  useDisableBackSwipe(hasLayers);

  return (
    <PortalContext value={setLayers}>
      {/* A flattened view would be recreated when `aria-hidden` changes. */}
      <View aria-hidden={hasLayers} collapsable={false} style={styles.content}>
        {children}
      </View>
      {Array.from(layers, ([id, content], index) => (
        <View
          aria-hidden={index < layers.size - 1}
          collapsable={false}
          key={id}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
    </PortalContext>
  );
}

/**
 * Renders `children` in the nearest `PortalHost`, whose contexts they receive. Their props
 * arrive one commit late, so the state of a controlled input must be inside the portal.
 */
export function Portal({ children }: { children: ReactNode }) {
  const id = useId();
  const setLayers = useContext(PortalContext);

  useLayoutEffect(() => {
    setLayers((layers) => new Map(layers).set(id, children));
  }, [children, id, setLayers]);

  useLayoutEffect(
    () => () =>
      setLayers(
        (layers) => new Map([...layers].filter(([layerId]) => layerId !== id)),
      ),
    [id, setLayers],
  );

  return null;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
