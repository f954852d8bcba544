import type { Feature } from '../platform/feature';
import { mailSettings } from '../providers/mail';

export { notify, type Notice } from './notify';

export const notifications: Feature = { settings: [mailSettings] };
