export { PinsScreen as default } from "@/pins/components/PinsScreen";
