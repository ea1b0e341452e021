export { MaydaySheet as default } from "@/help/components/MaydaySheet";
