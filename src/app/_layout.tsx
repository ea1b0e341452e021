export { AppFrame as default } from "@/shell/AppFrame";
export { BrokenScreen as ErrorBoundary } from "@/shell/BrokenScreen";
