import { signInWithCode } from '@daysheaf/store';
import { FlowPage } from '@daysheaf/ui';
import { useDispatch } from 'react-redux';
import CodeForm, { describeSentCode } from '../../shared/CodeForm.js';

const CodeStep = ({ email, onChangeAddress }) => {
  const dispatch = useDispatch();
  return (
    <FlowPage title="Check your email" description={describeSentCode(email)}>
      <CodeForm
        email={email}
        onVerify={(code) => dispatch(signInWithCode({ email, code }))}
        onChangeAddress={onChangeAddress}
      />
    </FlowPage>
  );
};

export default CodeStep;
