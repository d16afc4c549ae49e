export type TrainingRoutes = {
  SessionList: undefined;
  SidesImage: { sessionId: string };
};
