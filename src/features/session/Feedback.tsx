import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

import type { Card } from '@/core/catalogue/types';
import { MAX_ATTEMPTS } from '@/core/session/cardSession';
import { explainMiss, hintFor } from '@/core/session/feedback';
import type { Round } from '@/core/session/types';
import { Text } from '@/ui/controls/Text';
import { counted } from '@/ui/format';
import { useLayout } from '@/ui/theme/tokens';

function statusOf(card: Card, { phase, hints, wrongAttempts }: Round): string {
  if (phase === 'correct') return 'Correct';
  if (phase === 'revealed') return 'Here it is. Play it, or press Next.';
  const left = wrongAttempts > 0 && `${counted(MAX_ATTEMPTS - wrongAttempts, 'attempt')} left`;
  return [hints > 0 && hintFor(card, hints), left].filter(Boolean).join(' · ');
}

export function Feedback({ card, round }: { card: Card; round: Round }): ReactElement {
  const { isTablet, height } = useLayout();
  const { lastAttempt } = round;
  const explanation = lastAttempt && !lastAttempt.isRight ? explainMiss(card, lastAttempt.notes) : '';
  const status = statusOf(card, round);
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios' && status)
      AccessibilityInfo.announceForAccessibility(`${explanation} ${status}`);
  }, [explanation, status]);

  const fontSize = isTablet ? 24 : height > 700 ? 17 : 14;
  const line = { fontSize, lineHeight: fontSize * 1.25 };
  return (
    <View aria-live="polite" style={{ height: line.lineHeight * 3, justifyContent: 'center' }}>
      {explanation !== '' && (
        <Text
          testID="explanation"
          kind="strong"
          color="wrong"
          centred
          numberOfLines={2}
          maxFontSizeMultiplier={1}
          style={line}
        >
          {explanation}
        </Text>
      )}
      <Text
        kind="strong"
        color={round.phase === 'correct' ? 'right' : 'softInk'}
        centred
        maxFontSizeMultiplier={1}
        style={line}
      >
        {status}
      </Text>
    </View>
  );
}
