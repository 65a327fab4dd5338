import type { ReactNode } from 'react';
import { ContactProof } from '@/components/accounts/contact_proof';
import { Welcome } from '@/components/accounts/welcome';
import { signInWithCode } from '@/hooks/accounts/sign_in';

export default function SignInScreen(): ReactNode {
  return (
    <Welcome title="Vitrine" message="Keep, show and sell what you collect. Sign in or sign up with a code.">
      <ContactProof onCode={signInWithCode} />
    </Welcome>
  );
}
