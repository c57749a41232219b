import { selectHasPhone } from '@daysheaf/store';
import { Notice } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext.js';
import { AWAITING_PHONE_TEXT } from './usePhoneStatus.js';

/** Says, in a browser only, what it takes for `noun` (a capitalised plural) to ring. */
const BrowserNotice = ({ noun, ...noticeProps }) => {
  const { isInPage } = useServices().notifier;
  const hasPhone = useSelector(selectHasPhone);
  const phoneText = hasPhone ? '' : ` ${AWAITING_PHONE_TEXT}: sign in there to get them anywhere.`;
  const message = `${noun} ring here only while this tab stays open.${phoneText}`;
  return isInPage && <Notice message={message} {...noticeProps} />;
};

export default BrowserNotice;
