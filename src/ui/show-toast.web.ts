import { toast } from 'burnt';
import type { Toast } from './drawn-toast';

export const showToast = (shown: Toast): void => void toast({ ...shown, haptic: 'none' });
