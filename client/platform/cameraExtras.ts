import { openSettings } from 'expo-linking';
import type { CameraExtras } from './cameraExtras.types';

export const cameraExtras: CameraExtras = { openSettings };
