export type ReviewRoutes = {
  ReviewSetup: { reviewId: string };
  ReviewScoring: { reviewId: string };
  ReviewReport: { reviewId: string };
};
