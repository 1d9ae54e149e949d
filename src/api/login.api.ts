import {
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from "firebase/auth";

import type { Backend } from "./backend";

export interface Login {
  userId: string;
  email: string;
}

export interface LoginApi {
  /** First calls back once the saved login has been restored, which offline can take a minute. */
  watch: (listener: (login: Login | null) => void) => void;
  signIn: (email: string, password: string) => Promise<void>;
  signOut: () => Promise<void>;
  sendReset: (email: string) => Promise<void>;
}

export function createLoginApi({ auth }: Backend): LoginApi {
  return {
    watch: (listener) =>
      onAuthStateChanged(auth, (user) =>
        listener(user && { userId: user.uid, email: user.email ?? "" }),
      ),
    async signIn(email, password) {
      await signInWithEmailAndPassword(auth, email, password);
    },
    signOut: () => signOut(auth),
    sendReset: (email) => sendPasswordResetEmail(auth, email),
  };
}
