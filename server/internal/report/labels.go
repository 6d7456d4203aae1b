package report

import (
	"strings"

	"clearherd/server/internal/api"
)

type label struct{ english, chinese string }

// labels has the workbook's text, by column name or enum value.
var labels = map[string]label{
	"summary":                    {"Summary", "汇总"},
	"ledger":                     {"Ledger", "台账"},
	"region":                     {"Region", "地区"},
	"period":                     {"Period", "期间"},
	"total":                      {"Total", "合计"},
	"exported_at":                {"Exported (UTC+8)", "导出时间（北京时间）"},
	"average_collection_minutes": {"Average minutes from call to collection", "来电至收集平均用时（分钟）"},
	"open_anomaly_count":         {"Open anomalies on the period's cases", "期间内工单的待核处异常"},
	"epidemic_case_count":        {"Suspected epidemic cases", "疑似疫情工单数"},
	"row_limit":                  {"Most cases in one export", "单次导出上限（件）"},

	"case_count":          {"Cases", "工单数"},
	"reported_head":       {"Reported head", "报告数量"},
	"reported_weight_kg":  {"Reported weight (kg)", "报告重量（公斤）"},
	"inspected_head":      {"Inspected head", "查勘数量"},
	"inspected_weight_kg": {"Inspected weight (kg)", "查勘重量（公斤）"},
	"received_head":       {"Received head", "接收数量"},
	"received_weight_kg":  {"Received weight (kg)", "接收重量（公斤）"},
	"verified_head":       {"Verified head", "已核实数量"},
	"verified_weight_kg":  {"Verified weight (kg)", "已核实重量（公斤）"},
	"review_head":         {"Needs review: head", "待核处数量"},
	"review_weight_kg":    {"Needs review: weight (kg)", "待核处重量（公斤）"},
	"rejected_head":       {"Rejected head", "不予认定数量"},
	"rejected_weight_kg":  {"Rejected weight (kg)", "不予认定重量（公斤）"},

	"size_class":               {"Size class", "规格"},
	"size_classes":             {"Size classes", "规格明细"},
	"kg":                       {"kg", "公斤"},
	"verified_class_head":      {"Of Verified cases: head", "其中已核实工单数量"},
	"verified_class_weight_kg": {"Of Verified cases: weight (kg)", "其中已核实工单重量（公斤）"},

	"case_no":            {"Case number", "工单编号"},
	"status":             {"Status", "状态"},
	"county":             {"County", "县（市、区）"},
	"township":           {"Township", "乡镇"},
	"village":            {"Village", "村"},
	"reporter_name":      {"Reporter", "报告人"},
	"source_call_phone":  {"Caller phone", "来电号码"},
	"source_call_at":     {"Call time", "来电时间"},
	"species":            {"Species", "畜禽种类"},
	"epidemic_suspected": {"Suspected epidemic", "疑似疫情"},
	"verification":       {"Verification", "核实情况"},
	"tag_count":          {"Tag count", "耳标数量"},
	"tag_nos":            {"Ear tags", "耳标号"},
	"collector":          {"Collector", "收集员"},
	"plate":              {"Plate", "车牌号"},
	"plant":              {"Plant", "处理厂"},
	"disposal_method":    {"Disposal method", "处理方式"},
	"created_at":         {"Created at", "登记时间"},
	"assigned_at":        {"Assigned at", "派单时间"},
	"arrived_at":         {"Arrived at", "到场时间"},
	"collected_at":       {"Collected at", "收集时间"},
	"delivered_at":       {"Delivered at", "送达时间"},
	"disposed_at":        {"Disposed at", "处理时间"},
	"open_anomalies":     {"Open anomalies", "待核处异常"},
	"cleared_anomalies":  {"Cleared anomalies", "已排除异常"},
	"rejected_anomalies": {"Rejected anomalies", "不予认定的异常"},
	"cancel_reason":      {"Cancellation reason", "取消原因"},

	"origin":          {"Origin", "来源"},
	"farm":            {"Farm", "养殖场户"},
	"ownerless":       {"Ownerless", "无主"},
	"cull":            {"Cull", "扑杀"},
	"keeper":          {"Keeper", "养殖户"},
	"other_names":     {"Also reported as", "其他登记姓名"},
	"phones":          {"Phones", "联系电话"},
	"farm_kind":       {"Kind", "类型"},
	"household":       {"Household", "散养户"},
	"commercial":      {"Commercial", "规模场"},
	"registration_no": {"Registration number", "备案号"},
	"insurer":         {"Insurer", "承保公司"},
	"policy_no":       {"Policy number", "保单号"},

	"yes":      {"Yes", "是"},
	"verified": {"Verified", "已核实"},
	"pending":  {"Needs review: being checked", "待核处（核验中）"},
	"review":   {"Needs review", "待核处"},
	"rejected": {"Rejected", "不予认定"},

	"new":       {"New", "新上报"},
	"assigned":  {"Assigned", "已派单"},
	"on_site":   {"On site", "已到场"},
	"collected": {"Collected", "已收集"},
	"delivered": {"Delivered", "已送达"},
	"disposed":  {"Disposed", "已处理"},
	"cancelled": {"Cancelled", "已取消"},

	"pig":     {"Pig", "猪"},
	"cattle":  {"Cattle", "牛"},
	"sheep":   {"Sheep", "羊"},
	"poultry": {"Poultry", "家禽"},
	"other":   {"Other", "其他"},

	"rendering":    {"Rendering", "化制"},
	"incineration": {"Incineration", "焚烧"},
	"burial":       {"Burial", "深埋"},

	"weight_gap":      {"Weight gap", "重量不符"},
	"head_gap":        {"Head count gap", "数量不符"},
	"tag_duplicate":   {"Duplicate tag", "耳标重复"},
	"route_gap":       {"Route gap", "轨迹中断"},
	"distant_arrival": {"Arrival note", "到场说明"},
	"late_delivery":   {"Late delivery", "送达超时"},
	"manual_flag":     {"Flagged by a supervisor", "人工标记"},
	"held":            {"Held for review", "留待核查"},

	"tag_mismatch":               {"Tag mismatch", "耳标不符"},
	"edited_after_collection":    {"Edited after collection", "收集后修改"},
	"cancelled_after_inspection": {"Cancelled after inspection", "查勘后取消"},
	"photo_reuse":                {"Photo used twice", "照片重复"},
	"photo_unreadable":           {"Unreadable photo", "照片无法读取"},
	"mock_location":              {"Faked position", "虚拟定位"},
	"implausible_weight":         {"Implausible weight", "重量异常"},
	"duplicate_collection":       {"Collected twice", "重复收集"},
	"site_unconfirmed":           {"Site not confirmed", "现场未证实"},
	"plant_unconfirmed":          {"Plant not reached", "未证实到厂"},
	"unexplained_stop":           {"Unexplained stop", "异常停留"},
	"time_conflict":              {"Impossible times", "时间矛盾"},
	"conflict_of_interest":       {"Keeper is staff", "养殖户为工作人员"},
	"species_mismatch":           {"Species mismatch", "畜种不符"},
	"tag_similar":                {"Similar tag", "耳标近似"},
	"unissued_tag":               {"Spare tag not issued", "备用耳标未领用"},
	"size_class_mismatch":        {"Wrong size class", "规格不符"},
	"uncollected_load":           {"Inspected, not collected", "查勘后未收集"},
}

func (b *workbook) translate(key string) string {
	if b.language == api.LanguageZh {
		return labels[key].chinese
	}
	return labels[key].english
}

func (b *workbook) translateEach(keys []string) string {
	texts := make([]string, len(keys))
	for index, key := range keys {
		texts[index] = b.translate(key)
	}
	return strings.Join(texts, "; ")
}
