export { BasesScreen as default } from "@/map/components/BasesScreen";
