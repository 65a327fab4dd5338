import { zodResolver } from '@hookform/resolvers/zod';
import { MIN_INTERESTS, ProfileChanges } from '@vitrine/domain/core/accounts';
import type { ReactNode } from 'react';
import { Controller, useForm, useFormState, useWatch } from 'react-hook-form';
import { InterestPicker } from '@/components/accounts/interest_picker';
import { AvatarField } from '@/components/people/avatar_field';
import { Button } from '@/components/ui/controls/button';
import { Field } from '@/components/ui/forms/field';
import { FormText } from '@/components/ui/forms/form_text';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { ToggleRow } from '@/components/ui/forms/toggle_row';
import { useMe } from '@/hooks/accounts/use_session';
import { announceError, announceSaved } from '@/hooks/feedback';
import { useAvatarUpload } from '@/hooks/people/use_avatar_upload';
import { useSaveProfile } from '@/hooks/people/use_people';
import { useLeaveGuard } from '@/hooks/use_leave_guard';
import { useNavigate } from '@/hooks/use_navigate';

export default function ProfileEditorScreen(): ReactNode {
  const navigation = useNavigate();
  const { handle, displayName, bio, interests, avatarUrl, indexable } = useMe();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(ProfileChanges),
    defaultValues: { displayName, bio, interests, avatarUrl, indexable },
  });
  const { isDirty, isSubmitting } = useFormState({ control });
  const setAvatar = (url: string | null): void => setValue('avatarUrl', url, { shouldDirty: true });
  const upload = useAvatarUpload(setAvatar);
  const saveProfile = useSaveProfile();
  const allowLeaving = useLeaveGuard(isDirty);

  const save = handleSubmit((changes) =>
    saveProfile(changes).then(() => {
      allowLeaving();
      announceSaved('Profile saved.');
      navigation.goBack();
    }, announceError),
  );

  return (
    <Screen
      editor
      title="Edit profile"
      footer={
        <Button
          grow
          needsNetwork
          label="Save"
          busy={isSubmitting}
          disabled={upload.busy}
          onPress={() => void save()}
        />
      }
    >
      <Scroll>
        <AvatarField
          handle={handle}
          avatarUrl={useWatch({ control, name: 'avatarUrl' }) ?? null}
          upload={upload}
          onRemove={() => setAvatar(null)}
        />
        <FormText
          control={control}
          name="displayName"
          label="Name"
          hint={`Shown beside @${handle}.`}
          autoComplete="name"
        />
        <FormText
          control={control}
          name="bio"
          label="Bio"
          hint="What you collect, and what you are hunting for."
          multiline
        />
        <Controller
          control={control}
          name="interests"
          render={({ field, fieldState }) => (
            <Field
              label="Interests"
              hint={`At least ${MIN_INTERESTS}. They shape what Discover shows you.`}
              error={fieldState.error?.message}
            >
              <InterestPicker value={field.value ?? []} onChange={field.onChange} />
            </Field>
          )}
        />
        <Controller
          control={control}
          name="indexable"
          render={({ field }) => (
            <ToggleRow
              label="Show in search engines"
              hint="Lets them list your profile and your Public collections."
              value={field.value ?? false}
              onChange={field.onChange}
            />
          )}
        />
      </Scroll>
    </Screen>
  );
}
