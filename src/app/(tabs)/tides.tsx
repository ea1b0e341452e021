export { TidesScreen as default } from "@/tides/components/TidesScreen";
