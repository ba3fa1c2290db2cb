/** One answer of the ranking flow. In a tie, the opponent is the winner. */
export interface ComparisonAnswer {
  winnerId: string;
  /** Null once the losing place has been deleted. */
  loserId: string | null;
  tie: boolean;
}

export interface Comparison extends ComparisonAnswer {
  id: string;
  at: string;
}
