import { expect, test } from '@playwright/test';

import { applyChange, NO_DATA } from '@/core/user/userData';
import { packData } from '@/state/storage/pack';
import { seal } from '@/state/storage/seal';

import { simulatedAnswers } from '../../test/simulate';
import { answer, button, notes, openCards, openTab, plugInKeyboard, tap } from '../support/app';

const SIZES = [
  [320, 568],
  [390, 844],
  [844, 390],
  [1024, 1366],
];

for (const [width, height] of SIZES) {
  for (const [colorScheme, answers] of [
    ['light', 15_000],
    ['dark', 0],
  ] as const) {
    test(`every screen at ${width}x${height}, ${colorScheme}, after ${answers} answers`, async ({ page }) => {
      const shoot = async (name: string) => {
        await page.waitForTimeout(name.endsWith('sheet') ? 1200 : 250);
        await page.screenshot({ path: `out/screens/${width}-${colorScheme}-${name}.png` });
      };
      await page.setViewportSize({ width, height });
      await page.emulateMedia({ colorScheme });
      const keyboard = await plugInKeyboard(page);
      await page.goto('/');
      if (answers > 0) {
        const data = packData(simulatedAnswers(answers, Date.now()).reduce(applyChange, NO_DATA));
        await page.evaluate(
          (text) => {
            for (const store of ['practice', 'practice-mirror'])
              localStorage.setItem(`jazz.${store}\\totals.000001.year`, text);
          },
          seal({ data, folded: [] }),
        );
        await page.reload();
      }
      await expect(page.getByTestId('welcome-screen')).toBeVisible();
      await shoot('01-welcome');
      await page.getByTestId('welcome-screen').click();
      await shoot('02-home');
      await button(page, 'Custom').click();
      await page.getByRole('checkbox', { name: 'All Sevenths' }).click();
      await shoot('03-builder-sheet');
      await button(page, 'Save as preset').click();
      await page.getByRole('textbox').fill('Wednesday warm-up, WWWWWWWWWWW');
      await shoot('03-name');
      await button(page, 'Save').click();
      await button(page, /^Wednesday/).scrollIntoViewIfNeeded();
      await shoot('03-saved');
      await openTab(page, 'Progress');
      await shoot('04-progress');
      await button(page, /^F 7, Sevenths/).scrollIntoViewIfNeeded();
      await shoot('05-grid');
      await button(page, /^F 7, Sevenths/).click();
      await shoot('06-cell-sheet');
      await button(page, 'Close').click();
      await openTab(page, 'Settings');
      await shoot('07-settings');

      await openCards(page, 'dom7b9b13-drop2:7,barron-m11:3');
      await shoot('08-card');
      await tap(page, notes('B3 F4 A4 Eb5'));
      await expect(page.getByTestId('verdict-wrong')).toBeVisible();
      await shoot('09-wrong');
      await button(page, 'Replay tutorial').click();
      for (let step = 1; step <= 5; step += 1) {
        await shoot(`10-tutorial-${step}`);
        await button(page, step < 5 ? 'Next' : 'Done').click();
      }
      await answer(page);
      await button(page, 'Skip').click();
      await button(page, 'Skip').click();
      await shoot('11-summary');

      await page.goto('/input');
      await page.getByRole('radio', { name: 'MIDI keyboard' }).click();
      await shoot('12-input');
      await page.goto('/session?cards=barron-m11:3');

      await expect(page.getByText('Stage Piano connected')).toBeVisible();
      for (let miss = 0; miss < 2; miss += 1) await keyboard.play([60, 61, 62]);
      await keyboard.press(notes('Eb3 Bb3 F4 G4 Gb4 Ab5'));
      await expect(button(page, 'Listen')).toBeVisible();
      await shoot('13-revealed');
      await keyboard.setState('disconnected');
      await shoot('14-unplugged');
    });
  }
}
