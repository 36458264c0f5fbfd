/** Opens Welcome in a browser, and names the server when it is pasted into the phone app. */
export function inviteLink(server: string, invite: string): string {
  return `${server}/welcome?invite=${invite}`;
}

/** The invite in a link, also when the link is pasted with the message around it. */
export function inviteIn(text: string): string | undefined {
  return /[?&]invite=(\w+(\.[\w-]+)?)/.exec(text)?.[1];
}
