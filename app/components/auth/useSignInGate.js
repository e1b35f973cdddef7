import { askToSignIn, standingOf, useSession } from '../../stores/session';

async function gate(action) {
  if (standingOf(useSession.getState()) === 'member' || (await askToSignIn())) return action?.();
}

/** `gate(action)` runs the action now for a member, and after sign-in for anyone else. */
export const useSignInGate = () => gate;
