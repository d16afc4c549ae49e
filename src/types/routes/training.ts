export type TrainingRoutes = {
  SessionList: undefined;
  PastSession: { sessionId: string };
  SidesImage: { sessionId: string };
};
