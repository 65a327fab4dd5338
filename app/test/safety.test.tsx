import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import StandingScreen from '@/app/accounts/standing_screen';
import ReportScreen from '@/app/moderation/report_screen';
import { setSession } from '@/hooks/accounts/use_session';
import { accountStore } from '@/services/storage/account_store';
import { answerWith, me, refuse, renderSignedIn } from './support/render';

test('a refused report says why, and keeps what was typed', async () => {
  answerWith({ 'POST /reports': () => refuse(429, { code: 'too_often', message: 'Try again later.' }) });
  await renderSignedIn(<ReportScreen params={{ targetKind: 'post', targetId: me.id }} />);
  await fireEvent.changeText(screen.getByLabelText('What is wrong?'), 'Spam');
  await fireEvent.press(screen.getByRole('button', { name: 'Send report' }));
  await screen.findByText('Try again later.');
  expect(screen.getByLabelText('What is wrong?')).toHaveDisplayValue('Spam');
});

test.each([
  ['a leaving account, which takes its drafts,', { deletionRequested: true }, null],
  ['a suspended account, which leaves its drafts,', { suspended: true }, 'kept'],
])('the session of %s ends elsewhere', async (_name, standing, left) => {
  answerWith({});
  await renderSignedIn(<StandingScreen />, { ...me, ...standing });
  const store = accountStore(me.id);
  await store.setItem('draft', 'kept');
  await act(() => setSession(null, null));
  await waitFor(async () => expect(await store.getItem('draft')).toBe(left));
});
