import { Handle } from '@vitrine/domain/core/accounts';
import type { ReactNode } from 'react';
import { SingleFieldForm } from '@/components/accounts/single_field_form';
import { Welcome } from '@/components/accounts/welcome';
import { Button } from '@/components/ui/controls/button';
import { chooseHandle } from '@/hooks/accounts/sign_in';
import { signOut } from '@/hooks/accounts/use_sign_out';

export default function HandleScreen(): ReactNode {
  return (
    <Welcome title="Choose a handle" message="It is how other collectors will know you.">
      <SingleFieldForm
        label="Handle"
        schema={Handle}
        hint="3 to 20 letters, digits or underscores."
        autoComplete="username"
        action="Continue"
        onSubmit={chooseHandle}
      />
      <Button variant="quiet" label="Use another address" onPress={signOut} />
    </Welcome>
  );
}
