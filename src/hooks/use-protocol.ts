import { createContext } from 'react';

import type { Protocol } from '@/models/protocol/protocol';

import { useRequiredContext } from './use-required-context';

export const ProtocolContext = createContext<Protocol | null>(null);

/** Returns the protocol, which is loaded before any route renders. */
export function useProtocol(): Protocol {
  return useRequiredContext(ProtocolContext, 'ProtocolContext');
}
