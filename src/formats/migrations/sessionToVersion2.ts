type Json = Record<string, unknown>;

/** A version 1 session, which may be damaged in any way, as version 2 stores it. */
export const sessionToVersion2 = (session: Json): Json => session;
