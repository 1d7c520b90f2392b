import DamageTypesScreen from "@/screens/admin/DamageTypesScreen";
import EditUserScreen from "@/screens/admin/EditUserScreen";
import InviteUserScreen from "@/screens/admin/InviteUserScreen";
import UsersScreen from "@/screens/admin/UsersScreen";
import AssetDetailScreen from "@/screens/assets/AssetDetailScreen";
import ForgotPasswordScreen from "@/screens/auth/ForgotPasswordScreen";
import SignInScreen from "@/screens/auth/SignInScreen";
import DamageListScreen from "@/screens/damage/DamageListScreen";
import DamageReportScreen from "@/screens/damage/DamageReportScreen";
import DamageFormScreen from "@/screens/damage/form/DamageFormScreen";
import ProofOfLoadScreen from "@/screens/evidence/ProofOfLoadScreen";
import FeedHealthScreen from "@/screens/feeds/FeedHealthScreen";
import DismissDiscrepancyScreen from "@/screens/loadCheck/DismissDiscrepancyScreen";
import DockAssignmentScreen from "@/screens/loadCheck/DockAssignmentScreen";
import ChangePasswordScreen from "@/screens/profile/ChangePasswordScreen";
import ProfileScreen from "@/screens/profile/ProfileScreen";
import ScanScreen from "@/screens/scan/ScanScreen";
import ShipmentDetailScreen from "@/screens/shipments/ShipmentDetailScreen";
import ShipmentsScreen from "@/screens/shipments/ShipmentsScreen";

/** `icon` is an Ionicons name that also has an "-outline" form. */
export const TAB_SCREENS = [
  { name: "Shipments", component: ShipmentsScreen, icon: "cube" },
  { name: "Scan", component: ScanScreen, icon: "scan" },
  { name: "Damage", component: DamageListScreen, icon: "warning" },
  { name: "Profile", component: ProfileScreen, icon: "person" },
];

/** Screens that open over the tabs. With `roles`, a screen exists only for those roles. */
export const SIGNED_IN_SCREENS = [
  { name: "ShipmentDetail", component: ShipmentDetailScreen, options: { title: "Shipment" } },
  { name: "AssetDetail", component: AssetDetailScreen, options: { title: "Pallet" } },
  { name: "DamageForm", component: DamageFormScreen, options: { title: "Report damage" } },
  { name: "DamageReport", component: DamageReportScreen, options: { title: "Damage report" } },
  { name: "ProofOfLoad", component: ProofOfLoadScreen, options: { title: "Proof of load" } },
  {
    name: "DockAssignment",
    component: DockAssignmentScreen,
    options: { title: "Dock" },
    roles: ["supervisor", "admin"],
  },
  {
    name: "DismissDiscrepancy",
    component: DismissDiscrepancyScreen,
    options: { title: "Dismiss warning" },
    roles: ["supervisor", "admin"],
  },
  { name: "FeedHealth", component: FeedHealthScreen, options: { title: "Feed health" } },
  {
    name: "ChangePassword",
    component: ChangePasswordScreen,
    options: { title: "Change password" },
  },
  { name: "Users", component: UsersScreen, options: { title: "Users" }, roles: ["admin"] },
  {
    name: "InviteUser",
    component: InviteUserScreen,
    options: { title: "Invite user" },
    roles: ["admin"],
  },
  {
    name: "EditUser",
    component: EditUserScreen,
    options: { title: "Edit user" },
    roles: ["admin"],
  },
  {
    name: "DamageTypes",
    component: DamageTypesScreen,
    options: { title: "Damage types" },
    roles: ["admin"],
  },
];

export const SIGNED_OUT_SCREENS = [
  { name: "SignIn", component: SignInScreen, options: { title: "Sign in", headerShown: false } },
  {
    name: "ForgotPassword",
    component: ForgotPasswordScreen,
    options: { title: "Forgot password" },
  },
];
