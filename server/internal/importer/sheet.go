package importer

import (
	"fmt"
	"slices"
	"strings"

	"clearherd/server/internal/api"
)

// sheets are in the order in which they are read and stored, so each can refer to those before it.
var sheets = []*sheet{&regionSheet, &plantSheet, &userSheet, &vehicleSheet, &farmSheet, &sizeClassSheet, &spareTagRangeSheet}

// sheet describes one kind of record: its columns in the workbook, its rules and its SQL.
type sheet struct {
	key     string
	label   label
	columns []column
	// selectSQL returns the stored records, with one text value or NULL for each of columns.
	selectSQL string
	// selectMergedSQL is optional, and returns the records that were merged into others. The workbook's rows for them are ignored.
	selectMergedSQL string
	// listIdentities returns the texts that each identify a row's record, most reliable first.
	listIdentities func(*row) []string
	// isSameRecord is optional. It can tell r from a candidate that has one of its identities.
	isSameRecord func(r, candidate *row) bool
	// complete is optional. It adjusts a row before that is compared with the stored record.
	complete func(*row)
	// validate is optional. It adds the errors that involve several cells, rows or sheets.
	validate func(tables)
	// applySQL stores the rows of the temporary table changed_<key>. Those of all sheets exist when it runs.
	applySQL string
}

type column struct {
	key   string
	label label
	// aliases are further headings that offices use.
	aliases      []string
	isRequired   bool
	defaultValue string
	// A column has either choices or parse, which returns the stored form of a cell that is not blank.
	choices []choice
	parse   func(t tables, text string) (string, error)
}

type label struct{ english, chinese string }

type choice struct {
	value   string
	label   label
	aliases []string
}

// idColumn lets a workbook rename a record, and gives a record its earlier id after a restore.
var idColumn = column{key: "id", label: label{"System ID", "系统编号"}, parse: parseID}

var activeColumn = column{
	key: "active", label: label{"Active", "启用"}, aliases: []string{"是否启用", "enabled"}, defaultValue: "true",
	choices: []choice{
		{"true", label{"Yes", "是"}, []string{"y", "1", "启用"}},
		{"false", label{"No", "否"}, []string{"n", "0", "停用"}},
	},
}

func (l label) translate(language api.Language) string {
	if language == api.LanguageZh {
		return l.chinese
	}
	return l.english
}

// matches reports whether text is the label in either language or one of aliases, as a user may type it.
func (l label) matches(text string, aliases ...string) bool {
	normalText := normalizeLabel(text)
	return slices.ContainsFunc(append([]string{l.english, l.chinese}, aliases...), func(s string) bool { return normalizeLabel(s) == normalText })
}

func (s *sheet) getColumnIndex(key string) int {
	return slices.IndexFunc(s.columns, func(c column) bool { return c.key == key })
}

func (c column) parseCell(t tables, text string) (string, error) {
	switch {
	case text == "":
		return c.defaultValue, nil
	case c.choices == nil:
		return c.parse(t, text)
	}
	// Nearly every cell has a label as it stands, which is quick to compare.
	index := slices.IndexFunc(c.choices, func(o choice) bool {
		return text == o.label.chinese || strings.EqualFold(text, o.label.english) || strings.EqualFold(text, o.value)
	})
	if index < 0 {
		index = slices.IndexFunc(c.choices, func(o choice) bool { return o.label.matches(text, o.aliases...) })
	}
	if index >= 0 {
		return c.choices[index].value, nil
	}
	return "", fmt.Errorf("%q is not one of %s (%s)", text,
		strings.Join(c.listChoiceLabels(api.LanguageEn), ", "), strings.Join(c.listChoiceLabels(api.LanguageZh), "、"))
}

func (c column) formatValue(value string, language api.Language) string {
	for _, option := range c.choices {
		if option.value == value {
			return option.label.translate(language)
		}
	}
	return value
}

func (c column) listChoiceLabels(language api.Language) (labels []string) {
	for _, option := range c.choices {
		labels = append(labels, option.label.translate(language))
	}
	return labels
}
