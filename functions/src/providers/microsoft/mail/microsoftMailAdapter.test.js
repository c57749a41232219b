import { describeMailAdapterContract } from '../../testSupport/mail/describeMailAdapterContract.js';
import { setUpGraphMail } from './testSupport/setUpGraphMail.js';

describeMailAdapterContract({ openMailbox: setUpGraphMail().openAccount });
