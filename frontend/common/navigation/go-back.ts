import { router } from "expo-router";

/** A screen opened by a link has nothing behind it, and goes Home. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace("/"));
