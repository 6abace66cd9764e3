import { router } from 'expo-router';
import { memo, type ReactElement, useDeferredValue } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { CHORD_TYPES, FAMILY_NAMES } from '@/core/catalogue/templates';
import { type ChordType, FAMILIES, type Family } from '@/core/catalogue/types';
import { ALL_KEYS, matchingCards } from '@/core/drills/drill';
import { type CardTable, countMastery, progressOf } from '@/core/progress/cardTable';
import { KEY_NAMES, withMusicSigns } from '@/core/theory/notes';
import { Panel, Row } from '@/ui/controls/Boxes';
import { Text } from '@/ui/controls/Text';
import { BEST_FIRST, MASTERY_COLORS } from '@/ui/MasteryBar';
import { SPACE, useLayout } from '@/ui/theme/tokens';
import { usePalette } from '@/ui/theme/usePalette';

const KEY_LABELS = KEY_NAMES.map(withMusicSigns);
const ROWS = CHORD_TYPES.map((type) => ({
  type,
  cells: ALL_KEYS.map((key) => matchingCards({ chordTypes: [type.id], keys: [key] })),
}));

export function HeatGrid({ cards }: { cards: CardTable }): ReactElement {
  const palette = usePalette();
  const { isWide } = useLayout();
  // The tab opens with the rows that are in view; the rest follow without blocking it.
  const families = useDeferredValue<readonly Family[]>(FAMILIES, ['triad']);
  const label = { width: isWide ? 110 : 52, fontSize: isWide ? 14 : 11, lineHeight: isWide ? 18 : 13 };
  return (
    <Panel title="Chord types by key">
      <Row wrap>
        {BEST_FIRST.map((level) => (
          <Row key={level}>
            <View style={[styles.swatch, { backgroundColor: palette[MASTERY_COLORS[level]] }]} />
            <Text kind="small">{level}</Text>
          </Row>
        ))}
      </Row>
      {families.map((family) => (
        <View key={family} style={styles.family}>
          <Text kind="strong">{FAMILY_NAMES[family]}</Text>
          <View aria-hidden style={styles.row}>
            <View style={{ width: label.width }} />
            {KEY_LABELS.map((name) => (
              <Text
                key={name}
                kind="small"
                centred
                allowFontScaling={false}
                style={{ flex: 1, fontSize: label.fontSize }}
              >
                {name}
              </Text>
            ))}
          </View>
          {ROWS.filter(({ type }) => type.family === family).map(({ type, cells }) => (
            <View key={type.id} style={styles.row}>
              <Text kind="small" color="ink" maxFontSizeMultiplier={1.2} style={label}>
                {type.label}
              </Text>
              {cells.map((ids, key) => {
                const counts = countMastery(ids.map((id) => progressOf(cards, id)));
                return (
                  <Cell
                    key={key}
                    type={type}
                    root={key}
                    mastered={counts.mastered}
                    familiar={counts.familiar}
                    total={ids.length}
                  />
                );
              })}
            </View>
          ))}
        </View>
      ))}
    </Panel>
  );
}

/** Fills from the bottom with the share of its cards at each level. */
const Cell = memo(function Cell({
  type,
  root,
  mastered,
  familiar,
  total,
}: {
  type: ChordType;
  root: number;
  mastered: number;
  familiar: number;
  total: number;
}): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={`${KEY_LABELS[root]} ${type.label}, ${FAMILY_NAMES[type.family]}: ${mastered} mastered and ${familiar} familiar of ${total}`}
      onPress={() => router.push(`/cards?type=${type.id}&root=${root}`)}
      style={({ pressed }) => [
        styles.cell,
        { backgroundColor: palette[MASTERY_COLORS.new], opacity: pressed ? 0.6 : 1 },
      ]}
    >
      {familiar > 0 && (
        <View
          style={{
            height: `${(familiar / total) * 100}%`,
            backgroundColor: palette[MASTERY_COLORS.familiar],
          }}
        />
      )}
      {mastered > 0 && (
        <View
          style={{
            height: `${(mastered / total) * 100}%`,
            backgroundColor: palette[MASTERY_COLORS.mastered],
          }}
        />
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  swatch: { width: 14, height: 14, borderRadius: 3 },
  family: { gap: 2, marginHorizontal: -SPACE.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  cell: { flex: 1, height: 30, borderRadius: 3, overflow: 'hidden', justifyContent: 'flex-end' },
});
