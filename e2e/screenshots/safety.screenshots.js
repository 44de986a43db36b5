import { TIP_IDS_BY_ROLE } from '../../mobile/constants/safety-tips';
import { createConnectedPair } from '../support/chat';
import { test } from '../support/screenshot-fixtures';

const DETAILS = 'They asked me to send 500 birr for a uniform before we met.';
const REPORTS = [
  { displayName: 'Selam Girma', reason: 'fake_profile', state: 'dismissed' },
  { displayName: 'Dawit Bekele', reason: 'harassment', state: 'actioned' },
  { displayName: 'Yonas Haile', reason: 'fraud', state: 'open' },
];

test('safety centre', async ({ api, runSql, openAccount, captureState }) => {
  const helper = await api.createHelper();
  const app = await openAccount(helper);
  await app.openTab('safety');
  await captureState(app, 'safety.emergency.title', '01-centre');
  await captureState(app, 'safety.reports.emptyMessage', '02-no-reports');
  await app.pressButton('safety.emergency.more');
  await captureState(app, 'safety.helpLines.hint', '05-help-lines');

  for (const { displayName, reason, state } of REPORTS) {
    const { id: subjectId } = await api.createFamily({ displayName });
    const { id } = await api.sendJson(helper, 'POST', '/reports', {
      subjectId,
      reason,
      details: DETAILS,
    });
    await runSql('UPDATE reports SET state = $2 WHERE id = $1', [id, state]);
  }
  await app.page.reload();
  await app.openTab('safety');
  await captureState(app, 'safety.states.dismissed.label', '03-reports');
  await app.pressRow('safety.states.open.label');
  await captureState(app, 'safety.states.open.message', '04-report-detail');
});

test('report and block', async ({ api, openAccount, captureState, t }) => {
  const { family, helper } = await createConnectedPair(api);
  const app = await openAccount(helper);
  await app.selectChatAction(family, 'report');
  await captureState(app, 'safety.report.confidential', '06-report-empty');
  await app.pressButton('safety.report.submit');
  await captureState(app, 'safety.report.reasonRequired', '06-report-error');

  await app.selectOption(t('safety.reasons.fraud.title'));
  await app.page.getByRole('textbox', { name: t('safety.report.details') }).fill(DETAILS);
  await captureState(app, 'safety.emergency.title', '07-report-filled');

  await app.setOffline(true);
  await captureState(app, 'ui.needsInternet', '07-report-offline');
  await app.setOffline(false);

  await app.pressButton('ui.close');
  await captureState(app, 'common.unsavedChanges.keepEditing', '07-report-unsaved-changes');
  await app.pressButton('common.unsavedChanges.keepEditing');

  const pendingRoutes = [];
  await app.page.route('**/reports', (route) => pendingRoutes.push(route), { times: 1 });
  await app.pressButton('safety.report.submit');
  await captureState(app, 'safety.report.submit', '07-report-submitting');

  await pendingRoutes[0].abort();
  await captureState(app, 'errors.network_error', '07-report-refused');

  await app.pressButton('safety.report.submit');
  await captureState(app, 'safety.sent.title', '08-report-sent');
  await app.pressButton('safety.sent.blockToo', { name: family.displayName });
  await captureState(app, 'safety.block.message', '09-block');
  await app.setOffline(true);
  await captureState(app, 'ui.needsInternet', '10-block-offline');
});

test('unavailable reports', async ({ api, openAccount, captureState }) => {
  const app = await openAccount(await api.createFamily());
  await app.openTab('me');
  await app.setOffline(true);
  await app.openTab('safety');
  await captureState(app, 'ui.offline.message', '11-reports-offline');

  await app.page.route('**/reports', (route) => route.abort());
  await app.setOffline(false);
  await captureState(app, 'ui.retry', '12-reports-error');
});

test('tips', async ({ openAccount, captureState }) => {
  const app = await openAccount(null);
  await app.pressButton('auth.safetyTips');
  await captureState(app, 'safety.emergency.title', '13-signed-out');

  for (const [role, tipIds] of Object.entries(TIP_IDS_BY_ROLE)) {
    await app.pressRow(`safety.roles.${role}`);
    for (const tipId of tipIds) {
      await app.pressRow(`safety.tips.${tipId}.title`);
      await captureState(app, `safety.tips.${tipId}.title`, `tip-${tipId}`);
      await app.pressButton('ui.back');
    }
  }
});
