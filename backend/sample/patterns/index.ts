import type { SamplePattern } from '../types';
import { fernhillSweater } from './fernhill-sweater';

export const samplePatterns: SamplePattern[] = [fernhillSweater];
