import { api, mutation, query } from './api';

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    me: query(build, 'GET /me', ['Account', 'Kitchen']),
    emailSignIn: mutation(build, 'POST /auth/email', []),
    signOut: mutation(build, 'POST /auth/sign-out', []),
  }),
});

export const { useMeQuery, useEmailSignInMutation, useSignOutMutation } = accountApi;
