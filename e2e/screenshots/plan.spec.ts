import { expect, test as screenshotTest } from '../support/screenshotTest';

const dayMs = 24 * 3_600_000;

const test = screenshotTest.extend<{ openJanuaryDay: (dayOfMonth: number) => Promise<void> }>({
  openJanuaryDay: ({ page }, provide) =>
    provide((dayOfMonth) => {
      const name = new RegExp(`January ${dayOfMonth}\\b|1월 ${dayOfMonth}일 .요일`);
      return page.getByRole('button', { name }).click();
    }),
});

test('an empty plan', async ({
  t,
  openApp,
  openTab,
  openJanuaryDay,
  pressButton,
  captureState,
}) => {
  await openApp();
  await openTab('Plan');
  await captureState('plan-calendar-empty');

  await openJanuaryDay(14);
  await captureState('plan-day-empty');

  await pressButton(t('plan.day.addWorkout'));
  await captureState('plan-template-picker-empty');
});

test('the calendar', async ({ page, t, openApp, openTab, pressButton, captureState }) => {
  await openApp('sample');
  await openTab('Plan');
  await captureState('plan-calendar');

  await pressButton(t('dates.previousMonth'));
  await captureState('plan-calendar-other-month');

  // May 2027 has six rows with either first weekday.
  for (let index = 0; index < 5; index += 1) await pressButton(t('dates.nextMonth'));
  await captureState('plan-calendar-six-rows');

  await pressButton(t('dates.today'));
  await captureState('plan-agenda', { subject: page.getByRole('button', { name: /: .*Tabata/ }) });
});

test('adding and changing entries', async ({
  page,
  t,
  openApp,
  openTab,
  openJanuaryDay,
  pressButton,
  captureState,
}) => {
  const name = 'Sunday long run with rolling hills again';
  await openApp('sample');
  await openTab('Plan');
  await openJanuaryDay(15);
  await captureState('plan-day-planned');

  await pressButton(t('plan.day.addWorkout'));
  await captureState('plan-template-picker');

  await pressButton(name);
  await captureState('plan-slot-picker');

  await pressButton(t('workout.slots.morning'));
  await captureState('plan-day-long-name');

  await pressButton(t('common.moreActions', { name }));
  await pressButton(t('plan.actions.repeat'));
  await captureState('plan-repeat');

  await pressButton(t('plan.repeat.confirm'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('alert')).toBeHidden();
  await pressButton(t('common.back'));
  await openJanuaryDay(14);
  await captureState('plan-day-ticked');

  await pressButton(t('common.moreActions', { name: 'Speed intervals' }));
  await captureState('plan-entry-menu');

  await pressButton(t('plan.actions.moveToDay'));
  await captureState('plan-move-to-day');
});

test('a past day', async ({
  page,
  t,
  openApp,
  openTab,
  openJanuaryDay,
  pressButton,
  captureState,
}) => {
  await openApp('sample');
  await page.clock.fastForward(8 * dayMs);
  await openTab('Workout');
  await pressButton(t('common.moreActions', { name: 'Speed intervals' }));
  await pressButton(t('common.delete'));
  await pressButton(t('templates.deletion.confirm'));
  await openTab('Plan');
  await openJanuaryDay(21);
  await expect(page.getByRole('alert')).toBeHidden();
  await captureState('plan-day-missed-and-deleted');
});

test('many templates', async ({
  t,
  openApp,
  openTab,
  openJanuaryDay,
  pressButton,
  captureState,
}) => {
  await openApp('ten-years');
  await openTab('Plan');
  await openJanuaryDay(14);
  await pressButton(t('plan.day.addToSlot.morning'));
  await captureState('plan-template-picker-long');
});
