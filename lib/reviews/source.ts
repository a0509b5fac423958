export interface Review {
  author: string;
  rating: number;
  text: string;
}

export interface ReviewSource {
  get(reviewRef: string): Promise<{ rating: number; reviews: Review[] }>;
}
