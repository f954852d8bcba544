import type { Feature } from '../platform/feature';
import { mailSettings } from '../providers/mail';
import { deliverMail } from './mail';

export { mailUser } from './mail';
export { notify, type Notice } from './notify';

export const notifications: Feature = { settings: [mailSettings], jobs: [deliverMail] };
