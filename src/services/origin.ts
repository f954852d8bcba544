/** The server's address. */
export const serverOrigin: string = 'http://localhost:3000';
