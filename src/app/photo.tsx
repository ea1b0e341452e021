export { PhotoScreen as default } from "@/photo/components/PhotoScreen";
