import { useStore } from 'zustand';

import type { SessionState } from '@/store/session/sessionState';

import { useRuntime } from './useRuntime';

export function useSession<Selection>(selectValue: (state: SessionState) => Selection): Selection {
  return useStore(useRuntime().session, selectValue);
}
