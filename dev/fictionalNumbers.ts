/** Reserved for fiction: they reach nobody. A production build refuses them. */
export const FICTIONAL_NUMBERS = { dispatchPhone: "+18005550142", dispatchSms: "+18005550143" };
