import { zodResolver } from '@hookform/resolvers/zod';
import { NewReport, targetNoun } from '@vitrine/domain/safety/moderation';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/controls/button';
import { ErrorText } from '@/components/ui/forms/field';
import { FormText } from '@/components/ui/forms/form_text';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { Text } from '@/components/ui/text';
import { announceSaved } from '@/hooks/feedback';
import { useFileReport } from '@/hooks/moderation/use_moderation';
import { useLeaveGuard } from '@/hooks/use_leave_guard';
import { useNavigate } from '@/hooks/use_navigate';
import type { ScreenProps } from '@/types/screen_params';
import { showOnForm } from '@/utils/form_errors';

const Reason = NewReport.pick({ reason: true });

export default function ReportScreen({ params: { quote, ...target } }: ScreenProps<'Report'>): ReactNode {
  const navigation = useNavigate();
  const report = useFileReport();
  const form = useForm({
    resolver: zodResolver(Reason),
    defaultValues: { reason: quote ? `They wrote: “${quote}”` : '' },
  });
  const { isDirty, isSubmitting, errors } = form.formState;
  const allowLeaving = useLeaveGuard(isDirty);
  const noun = targetNoun(target.targetKind);

  const send = form.handleSubmit(async ({ reason }) => {
    try {
      await report.mutateAsync({ body: { ...target, reason } });
    } catch (error) {
      return showOnForm(form, error);
    }
    allowLeaving();
    announceSaved('Reported. A moderator will look at it.');
    navigation.goBack();
  });

  const footer = (
    <Button
      grow
      needsNetwork
      icon="flag-outline"
      label="Send report"
      busy={isSubmitting}
      onPress={() => send()}
    />
  );
  return (
    <Screen editor title={`Report this ${noun}`} footer={footer}>
      <Scroll>
        <Text>A moderator sees this {noun} and your reason. The collector is not told who reported it.</Text>
        <FormText
          autoFocus
          multiline
          control={form.control}
          name="reason"
          label="What is wrong?"
          hint="Such as a fake, a scam, spam, harassment or a stolen photo."
        />
        {errors.root?.message && <ErrorText message={errors.root.message} />}
      </Scroll>
    </Screen>
  );
}
