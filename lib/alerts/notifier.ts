/** Raises a pub alert, whether or not the app is on screen. */
export interface Notifier {
  alert(title: string, body: string, sound: boolean, vibrate: boolean): Promise<void>;
}
