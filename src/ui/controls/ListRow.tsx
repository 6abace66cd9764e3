import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { TARGET } from '../theme/tokens';
import { Row } from './Boxes';
import { Text } from './Text';

interface Props {
  readonly title: string;
  readonly detail?: string;
  readonly onPress?: () => void;
  /** Sits at the end of the row. */
  readonly children?: ReactNode;
}

export function ListRow({ title, detail, onPress, children }: Props): ReactElement {
  const words = (
    <>
      <Text kind="strong">{title}</Text>
      {detail && <Text kind="small">{detail}</Text>}
    </>
  );
  return (
    <Row>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={title}
          onPress={onPress}
          style={({ pressed }) => [styles.words, pressed && styles.pressed]}
        >
          {words}
        </Pressable>
      ) : (
        <View style={styles.words}>{words}</View>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, minHeight: TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
