import { createContext, use } from 'react';
import type { Services } from '@/lib/services';
import type { Practice } from '@/lib/session/state';

export const ServicesContext = createContext<Services | null>(null);
export const useServices = () => use(ServicesContext)!;

export const PracticeContext = createContext<Practice | null>(null);
export const usePractice = () => use(PracticeContext)!;
export const useTimeZone = () => usePractice().settings.timeZone;
