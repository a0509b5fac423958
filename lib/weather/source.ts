export interface WeatherSource {
  get(lat2dp: number, lon2dp: number): Promise<unknown>;
}
