import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card/Card';
import { CodeForm } from '../../components/Credentials/CodeForm';
import { AddressStep } from './components/AddressStep';
import { Frame } from './components/Frame';
import { SignUpStep } from './components/SignUpStep';
import { useStyles } from './SignIn.styles';

type Step = { name: 'address' | 'code' } | { name: 'signUp'; ticket: string };

/** All the steps share one screen, so the address that was asked for opens once they are done. */
export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [step, setStep] = useState<Step>({ name: 'address' });
  const [email, setEmail] = useState('');

  function awaitCode(address: string): void {
    setEmail(address);
    setStep({ name: 'code' });
  }

  return (
    <Frame
      title={t(`signIn.${step.name}.title`)}
      body={t(`signIn.${step.name}.body`, { email })}
      onBack={step.name === 'address' ? null : () => setStep({ name: 'address' })}
    >
      {step.name === 'address' && <AddressStep email={email} onCodeSent={awaitCode} />}
      {step.name === 'code' && (
        <Card gap="m" style={styles.tightFoot}>
          <CodeForm
            email={email}
            onProven={ticket => ticket && setStep({ name: 'signUp', ticket })}
          />
        </Card>
      )}
      {step.name === 'signUp' && <SignUpStep email={email} ticket={step.ticket} />}
    </Frame>
  );
}
