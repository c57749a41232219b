import { describeMailAdapterContract } from '../../testSupport/mail/describeMailAdapterContract.js';
import { setUpGmail } from './testSupport/setUpGmail.js';

describeMailAdapterContract({ openMailbox: setUpGmail().openAccount });
