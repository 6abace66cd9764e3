import { memo, type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { KeyLights } from '@/core/capture/keyLights';
import { spokenSymbol } from '@/core/engraving/symbol';
import { KEY_NAMES, MIDDLE_C, pitchClassOf } from '@/core/theory/notes';

import { Text } from '../controls/Text';
import { usePalette } from '../theme/usePalette';
import { BLACK_LENGTH, type Key, KEYS, WHITE_KEYS } from './geometry';
import { setLit } from './setLit';

interface Props {
  readonly lights: KeyLights;
  /** Shown with a dot: hints, and the answer once revealed. */
  readonly marked: readonly number[];
  /** A screen reader's tap. Without it, the keys only show what is held. */
  readonly onActivate?: (note: number) => void;
}

/** All 88 keys, filling their parent. */
export function Keys({ lights, marked, onActivate }: Props): ReactElement {
  return (
    <View
      aria-hidden={!onActivate}
      style={[StyleSheet.absoluteFill, { backgroundColor: usePalette().keyGap }]}
    >
      {KEYS.map((shape) => (
        <PianoKey
          key={shape.note}
          shape={shape}
          lights={lights}
          isMarked={marked.includes(shape.note)}
          onActivate={onActivate}
        />
      ))}
    </View>
  );
}

const PianoKey = memo(function PianoKey({
  shape,
  lights,
  isMarked,
  onActivate,
}: Omit<Props, 'marked'> & { shape: Key; isMarked: boolean }): ReactElement {
  const { note, isBlack, left, width } = shape;
  const { whiteKey, blackKey, keyGap, brass } = usePalette();
  const light = useRef<View>(null);
  useEffect(() => {
    const show = (changed: number, isLit: boolean): void => {
      if (changed === note && light.current) setLit(light.current, isLit);
    };
    show(note, lights.lit().has(note));
    return lights.subscribe(show);
  }, [lights, note]);

  const name = `${KEY_NAMES[pitchClassOf(note)]}${Math.floor(note / 12) - 1}`;
  const isNamed = onActivate && pitchClassOf(note) === 0;
  return (
    <View
      accessible
      role="button"
      tabIndex={-1}
      aria-label={spokenSymbol(name)}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => onActivate?.(note)}
      testID={`key-${note}`}
      style={[
        styles.key,
        {
          left: `${(left / WHITE_KEYS) * 100}%`,
          width: `${(width / WHITE_KEYS) * 100}%`,
          borderColor: keyGap,
        },
        { height: `${isBlack ? BLACK_LENGTH * 100 : 100}%`, backgroundColor: isBlack ? blackKey : whiteKey },
      ]}
    >
      <View ref={light} collapsable={false} style={[styles.light, { backgroundColor: brass }]} />
      {isMarked && (
        <View
          testID={`mark-${note}`}
          style={[styles.mark, { backgroundColor: isBlack ? whiteKey : blackKey }]}
        />
      )}
      {isNamed && (
        <Text kind="small" color="keyGap" allowFontScaling={false} selectable={false} style={styles.name}>
          {name}
        </Text>
      )}
      {note === MIDDLE_C && <View style={[styles.middleC, { backgroundColor: brass }]} />}
    </View>
  );
});

const styles = StyleSheet.create({
  key: {
    position: 'absolute',
    top: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderTopWidth: 2,
    borderRightWidth: 1,
    borderBottomWidth: 2,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
  },
  light: { position: 'absolute', inset: 0, opacity: 0 },
  mark: { width: '70%', maxWidth: 16, aspectRatio: 1, borderRadius: 8, marginBottom: 6 },
  name: { fontSize: 11, marginBottom: 3 },
  middleC: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 4 },
});
